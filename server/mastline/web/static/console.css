@font-face {
  font-family: Lato;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/Lato-Regular.ttf');
}
@font-face {
  font-family: Lato;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/Lato-Bold.ttf');
}
@font-face {
  font-family: Lato;
  font-weight: 900;
  font-display: swap;
  src: url('fonts/Lato-Black.ttf');
}

:root {
  --primary: #0a5fb4;
  --primary-pressed: #084c90;
  --primary-gradient: linear-gradient(140deg, #1678d8, #0b3f80);
  --page-gradient: linear-gradient(#dfe8f4, #f1f4f6 50%, #e8f1ec);
  --text: #161b22;
  --text-secondary: #59626e;
  --surface: #fff;
  --card: #fdfdfe;
  --divider: #e6eaef;
  --input-border: #c5ccd6;
  --card-shadow: 0 1px 2px rgb(22 27 34 / 5%), 0 8px 24px rgb(22 27 34 / 6%);
  color-scheme: light;
}

.tone-critical {
  --tone: #b42318;
  --tint: #fde7e5;
}
.tone-major {
  --tone: #a84308;
  --tint: #ffead5;
}
.tone-minor {
  --tone: #7a5a00;
  --tint: #fef4c7;
}
.tone-success {
  --tone: #06703f;
  --tint: #ddf6e6;
}
.tone-info {
  --tone: #0a5fb4;
  --tint: #e1effc;
}
.tone-neutral {
  --tone: #49525e;
  --tint: #e9ecf1;
}

* {
  box-sizing: border-box;
}
[hidden] {
  display: none !important;
}
body {
  min-height: 100vh;
  margin: 0;
  background: var(--page-gradient);
  color: var(--text);
  font:
    400 0.9375rem/1.4 Lato,
    sans-serif;
}
h1,
h2,
h3,
p,
ul,
dl,
dd {
  margin: 0;
}
h1 {
  font-size: 1.6875rem;
  font-weight: 900;
}
h2 {
  font-size: 1.125rem;
  font-weight: 900;
}
h1,
h2,
h3,
p,
td,
strong {
  overflow-wrap: anywhere;
}
a {
  color: var(--primary);
  font-weight: 700;
  text-decoration: none;
}
:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.secondary {
  color: var(--text-secondary);
}
.caption {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 700;
}
.is-critical {
  color: #b42318;
}

.page {
  width: min(72rem, 100%);
  margin: 0 auto;
  padding: 1.5rem 1rem 3rem;
}
.page.narrow {
  max-width: 46rem;
}
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 1rem;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.625rem;
}
.row.spread {
  justify-content: space-between;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(14rem, 100%), 1fr));
  gap: 1rem;
}
.card {
  padding: 1.25rem;
  border: 1px solid var(--divider);
  border-radius: 20px;
  background: var(--card);
  box-shadow: var(--card-shadow);
}

.top-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem 1.5rem;
  padding: 0.625rem max(1rem, 50% - 35rem);
  border-radius: 0 0 24px 24px;
  background: var(--card);
  box-shadow: var(--card-shadow);
}
.brand {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  min-height: 48px;
  color: var(--text);
  font-size: 1.125rem;
  font-weight: 900;
}
.logo {
  display: grid;
  place-items: center;
  width: 2.2em;
  height: 2.2em;
  border-radius: 30%;
  background: var(--primary-gradient);
  color: var(--surface);
}
.top-bar nav {
  display: flex;
  flex-wrap: wrap;
  gap: 0.25rem;
}
.top-bar nav a {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  min-height: 48px;
  padding: 0 1rem;
  border-radius: 24px;
  color: var(--text-secondary);
}
.top-bar nav a:hover,
.top-bar nav a[aria-current] {
  background: var(--tint);
  color: var(--tone);
}
.account {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  margin-left: auto;
}
.account span {
  max-width: 14rem;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.sign-in {
  display: grid;
  align-content: center;
  gap: 1.25rem;
  max-width: 26rem;
  min-height: 100vh;
}
.sign-in header {
  display: grid;
  justify-items: center;
  gap: 0.25rem;
}
.sign-in .logo {
  margin-bottom: 0.5rem;
  font-size: 2.125rem;
  box-shadow: var(--card-shadow);
}
.sign-in > p {
  text-align: center;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  min-height: 48px;
  padding: 0 1.25rem;
  border: 1px solid var(--input-border);
  border-radius: 14px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
  font-weight: 900;
  cursor: pointer;
}
.button:hover,
.button:active {
  background: var(--divider);
}
.button.primary {
  border-color: transparent;
  background: var(--primary);
  color: var(--surface);
}
.button.primary:hover,
.button.primary:active {
  background: var(--primary-pressed);
}
.button.plain {
  padding: 0 0.75rem;
  border: 0;
  background: none;
  color: var(--primary);
  font-weight: 700;
}
.button:disabled,
[aria-busy='true'] {
  opacity: 0.55;
  pointer-events: none;
}

.chip {
  display: inline-flex;
  align-items: center;
  min-height: 48px;
  padding: 0 1.125rem;
  border-radius: 24px;
  background: var(--card);
  box-shadow: var(--card-shadow);
  color: var(--text);
}
.chip[aria-current] {
  background: var(--primary);
  color: var(--surface);
}
.pill {
  display: inline-flex;
  align-items: center;
  gap: 0.25rem;
  padding: 0.2rem 0.625rem;
  border-radius: 1rem;
  background: var(--tint);
  color: var(--tone);
  font-size: 0.8125rem;
  font-weight: 900;
  white-space: nowrap;
}
.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.4em;
  height: 2.4em;
  border-radius: 30%;
  background: var(--tint);
  color: var(--tone);
  font-size: 1.125rem;
}
.banner {
  display: flex;
  gap: 0.625rem;
  padding: 0.875rem 1rem;
  border-radius: 14px;
  background: var(--tint);
  color: var(--tone);
  font-weight: 700;
}
.stat {
  padding: 0.75rem 1rem;
  border-radius: 14px;
  background: var(--tint);
  color: var(--tone);
  font-weight: 700;
}
.stat dd {
  font-size: 1.6875rem;
  font-weight: 900;
}
.stats {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(7.5rem, 1fr));
  gap: 0.75rem;
}
.empty-state {
  display: grid;
  justify-items: center;
  gap: 0.75rem;
  padding: 3rem 1.25rem;
  text-align: center;
}
.empty-state .tile {
  font-size: 2rem;
}
.empty-state p {
  max-width: 28rem;
}
.month {
  max-width: 20rem;
}
#import-result {
  outline: none;
}
details table {
  display: block;
  max-height: 22rem;
  overflow-y: auto;
}
details td:last-child {
  width: 100%;
}
h3 {
  font-size: 1rem;
  font-weight: 900;
}
.report {
  grid-template-rows: auto auto 1fr auto;
  align-content: stretch;
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 0.375rem;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
.field > label,
.field > legend {
  padding: 0;
  font-size: 0.875rem;
  font-weight: 700;
}
.field > legend {
  margin-bottom: 0.375rem;
}
.control {
  width: 100%;
  min-height: 48px;
  padding: 0.625rem 0.875rem;
  border: 1px solid var(--input-border);
  border-radius: 14px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-size: 1rem;
}
.control[aria-invalid='true'] {
  border: 2px solid #b42318;
}
.control:focus-visible {
  outline-width: 2px;
  outline-offset: -1px;
}
select.control {
  padding-right: 2.25rem;
  appearance: none;
  background: var(--surface) url('chevron-down.svg') no-repeat right 0.625rem
    center / 1.25rem;
  text-overflow: ellipsis;
}
textarea.control {
  resize: vertical;
}
.control[type='file'] {
  padding: 1rem;
  border: 1px dashed var(--primary);
  background: var(--tint);
}
.control::file-selector-button {
  min-height: 48px;
  margin-right: 1rem;
  padding: 0 1.25rem;
  border: 0;
  border-radius: 14px;
  background: var(--surface);
  color: var(--primary);
  font: inherit;
  font-weight: 900;
  cursor: pointer;
}
.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 0.75rem;
}
.filters .field {
  flex: 1 1 6.5rem;
}
.filters .field:first-of-type {
  flex: 3 1 16rem;
}
.choice {
  display: flex;
  flex: 1 1 10rem;
  align-items: center;
  gap: 0.625rem;
  min-height: 48px;
  padding: 0.625rem 0.875rem;
  border: 1px solid var(--input-border);
  border-radius: 14px;
  font-weight: 900;
  cursor: pointer;
}
.choice:has(:checked) {
  border-color: var(--tone);
  background: var(--tint);
  color: var(--tone);
}
.choice input {
  margin: 0;
  accent-color: var(--tone);
}
.choice small {
  display: block;
  font-weight: 400;
}
summary {
  padding: 0.875rem 0;
  color: var(--primary);
  font-weight: 700;
  cursor: pointer;
}

.link-list {
  padding: 0;
  list-style: none;
}
.link-list a {
  display: flex;
  align-items: center;
  gap: 0.875rem;
  padding: 0.625rem 0;
  border-top: 1px solid var(--divider);
  color: var(--text);
}
.link-list a:hover {
  color: var(--primary);
}
.link-list a > div {
  flex: 1;
}

table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 0.75rem 1rem 0.75rem 0;
  text-align: left;
}
th {
  padding-top: 0;
  color: var(--text-secondary);
  font-size: 0.8125rem;
}
td {
  border-top: 1px solid var(--divider);
  font-size: 0.875rem;
  font-weight: 700;
}
td strong {
  font-size: 1rem;
  font-weight: 900;
}
.compact {
  width: 1%;
  white-space: nowrap;
}
.tickets td:first-child {
  width: 38%;
}

@media (width < 48rem) {
  .top-bar nav {
    order: 3;
    width: 100%;
  }
  .top-bar nav a {
    flex: 1;
    padding: 0 0.5rem;
  }
  .account span {
    display: none;
  }
  .filters .button {
    flex: 1;
  }

  /* Each table row becomes a block whose cells carry their own labels. */
  .responsive thead {
    display: none;
  }
  .responsive tr {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 0.5rem 1rem;
    padding: 1rem 0;
    border-top: 1px solid var(--divider);
  }
  .responsive tr:first-child {
    padding-top: 0;
    border: 0;
  }
  .responsive tbody td {
    width: auto;
    padding: 0;
    border: 0;
    white-space: normal;
  }
  .responsive.tickets td:first-child {
    grid-column: 1 / -1;
    width: auto;
  }
  .responsive td[data-label]::before {
    display: block;
    color: var(--text-secondary);
    font-size: 0.75rem;
    content: attr(data-label);
  }
}
