/* The router's web stack removes covered screens from layout, which resets lists. The phone's stack keeps them. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
