from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from huntdesk.database import begin_transaction
from huntdesk.receipts import service
from huntdesk.templating import render_page

router = APIRouter(include_in_schema=False)


@router.get("/receipts/{receipt_token}")
def get_receipt_page(receipt_token: str) -> HTMLResponse:
    if not service.is_receipt_token(receipt_token):
        return render_page("invalid_receipt.html", status_code=404)
    with begin_transaction() as session:
        receipt = service.find_receipt(session, receipt_token)
    return render_page("receipt.html", receipt=receipt)
