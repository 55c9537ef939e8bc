:root {
  color-scheme: light dark;
  font:
    16px/1.4 system-ui,
    sans-serif;
}

main {
  max-width: 360px;
  margin: 10vh auto 0;
  padding: 16px;
}

h1 {
  margin: 16px 0 4px;
  font-size: 26px;
}

p {
  margin: 0;
}

form {
  display: grid;
  gap: 8px;
  margin: 16px 0 24px;
}

label {
  margin-top: 8px;
  font-size: 14px;
  font-weight: 600;
}

input,
button {
  box-sizing: border-box;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid #8a94a6;
  border-radius: 8px;
  background: none;
  font: inherit;
}

button {
  font-weight: 600;
  cursor: pointer;
}

button:first-of-type {
  margin-top: 16px;
  border: 0;
  background: #1d5fa8;
  color: #fff;
}

[role="alert"] {
  margin-top: 8px;
  padding: 12px;
  border-radius: 8px;
  background: #fbe0e3;
  color: #b42335;
}

footer {
  font-size: 14px;
  opacity: 0.75;
}

code {
  white-space: nowrap;
}
