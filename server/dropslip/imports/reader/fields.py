"""The values that a column can hold, and the headers that name them."""

from enum import StrEnum


class ImportField(StrEnum):
    TASK_REF = "task_ref"
    DELIVERY_DATE = "delivery_date"
    DRIVER = "driver"
    ZONE = "zone"
    ORDER_REFERENCE = "order_reference"
    CUSTOMER_NAME = "customer_name"
    FIRST_NAME = "first_name"
    LAST_NAME = "last_name"
    ACCOUNT_NUMBER = "account_number"
    RECIPIENT_NAME = "recipient_name"
    RECIPIENT_EMAIL = "recipient_email"
    CONTACT_PHONE = "contact_phone"
    HOUSE_NUMBER = "house_number"
    ADDRESS = "address"
    ADDRESS_LINE_2 = "address_line_2"
    CITY = "city"
    REGION = "region"
    POSTCODE = "postcode"
    COUNTRY = "country"
    LATITUDE = "latitude"
    LONGITUDE = "longitude"
    EXPECTED_CODES = "expected_codes"
    RECEIPT_MODES = "receipt_modes"
    WINDOW_START = "window_start"
    WINDOW_END = "window_end"
    WINDOW = "window"
    NOTES = "notes"
    ORDER_STATUS = "order_status"
    CANCELLED_AT = "cancelled_at"


FieldValues = dict[ImportField, str]

# Best header first. Case, accents, punctuation and a qualifier such as "Shipping" are ignored.
HEADERS_BY_FIELD: dict[ImportField, str] = {
    ImportField.TASK_REF: "task, task ref, task reference, route, route name, route id, route code, route no, run, "
    "run no, round, trip, tour, tournée, tâche, المهمة",
    ImportField.DELIVERY_DATE: "date, scheduled at, scheduled date, due date, deliver on, date de livraison, "
    "التاريخ, تاريخ التوصيل",
    ImportField.DRIVER: "driver email, driver, driver name, assign to, assigned to, courier, chauffeur, "
    "livreur, السائق",
    ImportField.ZONE: "zone, area, territory, sector, secteur, المنطقة",
    ImportField.ORDER_REFERENCE: "order ref, order reference, order no, order id, order, d o no, do no, reference, "
    "ref, invoice no, invoice, commande, no de commande, رقم الطلب",
    ImportField.CUSTOMER_NAME: "customer, customer name, client, client name, nom du client, name, full name, "
    "company, company name, business name, nom, العميل, الاسم",
    ImportField.FIRST_NAME: "first name, given name, prénom",
    ImportField.LAST_NAME: "last name, surname, family name, nom de famille",
    ImportField.ACCOUNT_NUMBER: "account no, account, customer account, customer no, customer id, customer code, "
    "client id, code client, no client, رقم الحساب",
    ImportField.RECIPIENT_NAME: "recipient, recipient name, deliver to, consignee, contact name, contact, "
    "destinataire, المستلم",
    ImportField.RECIPIENT_EMAIL: "recipient email, notify email, contact email, customer email, email, email address, "
    "courriel, البريد الإلكتروني",
    ImportField.CONTACT_PHONE: "contact phone, recipient phone, phone, phone no, customer phone, mobile, mobile no, "
    "mobile phone, cell, telephone, tel, contact no, portable, الهاتف, رقم الهاتف",
    ImportField.HOUSE_NUMBER: "house no, street no, no de rue",
    ImportField.ADDRESS: "address, full address, address line 1, address 1, address 1 2, street address, street, "
    "street 1, street name, customer address, recipient address, adresse, adresse de livraison, rue, العنوان",
    ImportField.ADDRESS_LINE_2: "address line 2, address 2, street 2, apartment, apt, suite, complément d'adresse",
    ImportField.CITY: "city, town, city town, suburb, locality, ville, commune, المدينة",
    ImportField.REGION: "state, state code, province, state province, region, county",
    ImportField.POSTCODE: "postcode, postal code, zip, zip code, zip postal code, code postal, الرمز البريدي",
    ImportField.COUNTRY: "country, country code, pays, البلد",
    ImportField.LATITUDE: "latitude, lat, خط العرض",
    ImportField.LONGITUDE: "longitude, lng, lon, long, خط الطول",
    ImportField.EXPECTED_CODES: "package codes, package code, expected codes, barcodes, barcode, tracking no, "
    "tracking code, tracking id, parcel codes, parcel id, parcel no, package id, sscc, codes, codes colis, "
    "code-barres, رموز الطرود",
    ImportField.RECEIPT_MODES: "receipt, receipt modes, receipt mode, accepted receipt, proof of delivery, proof, pod, "
    "preuve de livraison, إثبات الاستلام",
    ImportField.WINDOW_START: "earliest time, earliest, window start, time from, start time, deliver after, "
    "au plus tôt, من الساعة",
    ImportField.WINDOW_END: "latest time, latest, window end, time to, end time, deliver before, "
    "au plus tard, إلى الساعة",
    ImportField.WINDOW: "window, time window, time slot, créneau",
    ImportField.NOTES: "notes, note, instructions, special instructions, customer note, driver notes, order notes, "
    "comments, comment, remarks, remarques, commentaire, ملاحظات",
    ImportField.ORDER_STATUS: "order status, status, statut",
    ImportField.CANCELLED_AT: "cancelled at, canceled at, cancelled, canceled",
}
