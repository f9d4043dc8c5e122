/* As on a phone, a screen that is out of sight keeps its layout, so that its lists keep their place. */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
