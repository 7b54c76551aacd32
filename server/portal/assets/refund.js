// The link to this page is where its button is, so the second tap of a double tap must not reach it.
const DOUBLE_TAP_MS = 600;

const amountField = document.getElementById('amountYen');
const refundButton = document.getElementById('refund-button');

function updateButtonLabel() {
  const digits = amountField.value.normalize('NFKC');
  refundButton.textContent = /^\d{1,11}$/.test(digits)
    ? `¥${Number(digits).toLocaleString('ja-JP')}を返金する`
    : '返金する';
}

updateButtonLabel();
amountField.addEventListener('input', updateButtonLabel);
amountField.addEventListener('focus', () => amountField.select());

setTimeout(() => {
  refundButton.disabled = false;
}, DOUBLE_TAP_MS);
