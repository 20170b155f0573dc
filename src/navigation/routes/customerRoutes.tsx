export type CustomerParamList = {
  DeliveryDetail: { stopId: string };
};

export const customerRoutes = <></>;
