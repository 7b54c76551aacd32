* {
  box-sizing: border-box;
}
body {
  max-width: 1200px;
  margin: 0 auto;
  padding: 24px 20px 80px;
  background: #1a1a1a;
  color: #fff;
  color-scheme: dark;
  font:
    15px/1.5 system-ui,
    sans-serif;
}
h1,
h2 {
  margin: 0;
}
h2 {
  margin-bottom: 8px;
  font-size: 18px;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(420px, 100%), 1fr));
  gap: 0 16px;
}
section {
  margin-bottom: 16px;
  padding: 20px;
  border-radius: 20px;
  background: #2a2a2a;
}
label {
  display: block;
  margin-bottom: 12px;
  color: #ccc;
}
input,
select {
  width: 100%;
  padding: 10px 12px;
  border: 1px solid #444;
  border-radius: 12px;
  background: #1a1a1a;
  color: #fff;
  font: inherit;
}
button {
  padding: 8px 14px;
  border: 0;
  border-radius: 12px;
  background: #81b0ff;
  color: #1a1a1a;
  font: inherit;
  font-weight: 700;
  white-space: nowrap;
  cursor: pointer;
}
dd {
  margin: 0 0 8px;
}
dt,
.muted {
  color: #999;
}
.row {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 52px;
  padding: 6px 0;
  border-top: 1px solid #383838;
}
.row > span {
  flex: 1;
}
.codes {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(190px, 1fr));
  gap: 32px;
}
figure {
  margin: 0;
}
figure img {
  width: 100%;
  border-radius: 12px;
  image-rendering: pixelated;
}
figcaption {
  min-height: 48px;
}
output:not(:empty) {
  position: fixed;
  right: 20px;
  bottom: 20px;
  padding: 12px 20px;
  border: 1px solid #81b0ff;
  border-radius: 12px;
  background: #1a2332;
}
