body {
  margin: 0;
  background: #fff;
  color: #1c2430;
  font:
    15px/1.6 system-ui,
    sans-serif;
}
header {
  padding: 16px 20px;
  background: #14366e;
  color: #fff;
  font-size: 18px;
  font-weight: 700;
}
small {
  font-size: 12px;
  font-weight: 400;
}
main {
  padding: 8px 20px 20px;
}
h1 {
  font-size: 20px;
}
dl {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 8px;
  padding: 16px;
  background: #f1f4f9;
}
dd {
  text-align: right;
}
button {
  width: 100%;
  min-height: 48px;
  margin-top: 12px;
  border: 1px solid #14366e;
  border-radius: 6px;
  background: #fff;
  color: #14366e;
  font: inherit;
}
button.primary {
  background: #14366e;
  color: #fff;
  font-weight: 700;
}
