import 'dayjs/locale/ar';
import 'dayjs/locale/fr';

import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

export { dayjs };
