.gallery,
.gallery-thumbnails {
  display: flex;
  overflow-x: auto;
  overscroll-behavior-x: contain;
  scrollbar-width: none;
}
.gallery::-webkit-scrollbar,
.gallery-thumbnails::-webkit-scrollbar {
  display: none;
}
.gallery {
  border-radius: 20px;
  background: var(--surface-muted);
  scroll-snap-type: x mandatory;
}
.gallery figure {
  position: relative;
  display: flex;
  flex: 0 0 100%;
  align-items: center;
  min-width: 0;
  margin: 0;
  scroll-snap-align: center;
  scroll-snap-stop: always;
}
.gallery img {
  width: 100%;
  height: auto;
  max-height: 60vh;
  object-fit: contain;
}
.gallery-thumbnails {
  position: relative;
  margin-top: 6px;
}
.gallery-thumbnails a {
  flex: none;
  margin-right: 2px;
  padding: 2px;
  border: 2px solid transparent;
  border-radius: 16px;
  outline-offset: -2px;
}
.gallery-thumbnails a[aria-current='true'] {
  border-color: var(--link);
}
.gallery-thumbnails img {
  display: block;
  width: 54px;
  height: 54px;
  border-radius: 12px;
  background: var(--surface-muted);
  object-fit: cover;
}
