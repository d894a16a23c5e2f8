html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone's scroll indicators take no width, and its text fields have no focus ring. */
* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}

/* A desktop browser resolves env(safe-area-inset-*) to 0. These are a phone's values. */
[style*='safe-area-inset-top'] {
  padding-top: 44px !important;
  padding-bottom: 20px !important;
}

.date-picker {
  border: 0;
  border-radius: 20px;
  padding: 20px;
  width: 240px;
  font: 16px 'Lato-Bold';
}

.date-picker::backdrop {
  background: rgb(22 27 34 / 45%);
}

.date-picker input {
  box-sizing: border-box;
  width: 100%;
  margin: 12px 0;
  padding: 12px;
  border: 1px solid #c9d1db;
  border-radius: 12px;
  font: inherit;
}

.date-picker footer {
  display: flex;
  justify-content: flex-end;
}

.date-picker button {
  padding: 12px 16px;
  border: 0;
  background: none;
  color: #0a5fb4;
  font: inherit;
}

/* Covered screens keep their size, as on a phone. At zero height, a list would mount every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
