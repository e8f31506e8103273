from outgate.carrier_platform.records import CustomerRecord

NAMES_BY_ID = {
    "bluefin": "Bluefin Foods",
    "harborline": "Harborline Imports",
    "kestrel": "Kestrel Home Goods",
    "marlow": "Marlow Tile",
    "northgate-apparel": "Northgate Apparel",
    "northgate-auto": "Northgate Auto Parts",
    "pena": "Peña Produce",
}

CUSTOMERS = [
    CustomerRecord(id=customer_id, name=name, email=f"logistics@{customer_id}.example")
    for customer_id, name in NAMES_BY_ID.items()
]
