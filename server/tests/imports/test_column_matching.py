import pytest

from dropslip.imports.reader.column_matching import match_columns

# Each header, and the field that it must give.
LAYOUTS = {
    "Detrack": {
        "D.O. No.": "order_reference",
        "Date": "delivery_date",
        "Address": "address",
        "Deliver to": "recipient_name",
        "Phone No.": "contact_phone",
        "Tracking No.": "expected_codes",
        "Notify email": "recipient_email",
        "Instructions": "notes",
        "Assign to": "driver",
    },
    "Spoke": {
        "Address Line 1": "address",
        "Address Line 2": "address_line_2",
        "City": "city",
        "State": "region",
        "Zip": "postcode",
        "Country": "country",
        "Earliest Time": "window_start",
        "Latest Time": "window_end",
    },
    "Fleetbase": {
        "Order Ref *": "order_reference",
        "Scheduled At": "delivery_date",
        "Pickup Street": None,
        "Dropoff Name *": "customer_name",
        "Dropoff Street": "address",
        "Dropoff City": "city",
        "Dropoff Postcode": "postcode",
        "Dropoff Lat": "latitude",
        "Dropoff Lng": "longitude",
        "Customer Phone": "contact_phone",
        "Driver Email": "driver",
    },
    "WooCommerce": {
        "Order Number": "order_reference",
        "First Name (Billing)": None,
        "Address 1&2 (Billing)": None,
        "First Name (Shipping)": "first_name",
        "Last Name (Shipping)": "last_name",
        "Address 1&2 (Shipping)": "address",
        "City (Shipping)": "city",
        "Postcode (Shipping)": "postcode",
        "Phone (Billing)": "contact_phone",
        "Customer Note": "notes",
    },
    "Shopify": {
        "Name": "order_reference",
        "Shipping": None,
        "Lineitem name": None,
        "Lineitem sku": None,
        "Phone": None,
        "Billing Name": None,
        "Shipping Name": "customer_name",
        "Shipping Street": None,
        "Shipping Address1": "address",
        "Shipping Address2": "address_line_2",
        "Shipping Phone": "contact_phone",
        "Cancelled at": "cancelled_at",
    },
    "French": {
        "Tournée": "task_ref",
        "N° de commande": "order_reference",
        "Adresse": "address",
        "Tél.": "contact_phone",
    },
    "Arabic": {"العميل": "customer_name", "العنوان": "address", "رقم الهاتف": "contact_phone"},
}


@pytest.mark.parametrize("name", LAYOUTS)
def test_headers_of_a_known_layout_are_matched(name):
    headers = list(LAYOUTS[name])

    fields_by_index = {index: field for field, index in match_columns(headers).items()}

    assert {header: fields_by_index.get(index) for index, header in enumerate(headers)} == LAYOUTS[name]
