// A second tap would cancel the first request's redirect and then find the single-use code spent.
const RESUBMIT_DELAY_MS = 5_000;

document.addEventListener('submit', ({ target: form }) => {
  const button = form.querySelector('button');
  button.disabled = true;
  setTimeout(() => {
    button.disabled = false;
  }, RESUBMIT_DELAY_MS);
});
