body {
  margin: 0;
  background: #20252d;
  color: #f1f4f8;
  font: 14px/1.4 'Lato-Regular';
}

main {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 36px;
  box-sizing: border-box;
  min-height: 100vh;
  padding: 16px;
}

.phone {
  position: relative;
  flex: none;
  overflow: hidden;
  border: 9px solid #0b0d10;
  border-radius: 50px;
  background: #0b0d10;
  box-shadow:
    0 0 0 1px #434b57,
    0 24px 60px #0008;
}

.phone iframe {
  display: block;
  border: 0;
  background: #e4ecf5;
}

/* The camera cut-out and the home indicator, inside the safe-area insets of app.css. */
.phone::before,
.phone::after {
  content: '';
  position: absolute;
  left: calc(50% - 55px);
  width: 110px;
  border-radius: 14px;
  background: #0b0d10;
  pointer-events: none;
}

.phone::before {
  top: 9px;
  height: 28px;
}

.phone::after {
  bottom: 7px;
  height: 5px;
}

aside,
section {
  display: flex;
  flex-direction: column;
  gap: 10px;
}

aside {
  gap: 14px;
  width: 400px;
}

section {
  padding: 16px 18px;
  border: 1px solid #39414d;
  border-radius: 20px;
  background: #2a303a;
}

h1,
h2 {
  margin: 0;
  font: 22px/1.4 'Lato-Black';
}

h2 {
  font-size: 16px;
}

p {
  margin: 0;
  color: #b3bcc8;
  overflow-wrap: anywhere;
}

.row {
  display: grid;
  grid-template-columns: 92px minmax(0, 1fr);
  align-items: center;
}

.row > span {
  color: #b3bcc8;
}

.segments,
.actions {
  display: flex;
  gap: 8px;
}

.segments {
  gap: 0;
  padding: 3px;
  border-radius: 12px;
  background: #1b1f26;
}

button,
select {
  flex: 1;
  height: 38px;
  padding: 0 10px;
  border: 0;
  border-radius: 12px;
  background: #1b1f26;
  color: inherit;
  font: 13px 'Lato-Bold';
  white-space: nowrap;
  cursor: pointer;
}

button:hover {
  filter: brightness(1.2);
}

.segments button {
  height: 32px;
  padding: 0 4px;
  border-radius: 9px;
}

button.primary,
button[aria-pressed='true'] {
  background: #0a5fb4;
}

.login {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 12px;
}

code {
  font: 13px/1.5 'Lato-Bold';
  user-select: all;
}
