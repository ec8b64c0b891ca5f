// The gallery scrolls without this script. It marks the current thumbnail, and keeps a tap on one
// from scrolling the page or adding a history entry.
const gallery = document.querySelector('.gallery');
const thumbnailRow = document.querySelector('.gallery-thumbnails');
const thumbnails = Array.from(thumbnailRow.children);
let currentIndex;

function markCurrentThumbnail() {
  const index = Math.round(gallery.scrollLeft / gallery.clientWidth);
  if (index === currentIndex || !thumbnails[index]) {
    return;
  }
  currentIndex = index;
  for (const thumbnail of thumbnails) {
    thumbnail.setAttribute('aria-current', String(thumbnail === thumbnails[index]));
  }
  const {offsetLeft, offsetWidth} = thumbnails[index];
  thumbnailRow.scrollLeft = offsetLeft - (thumbnailRow.clientWidth - offsetWidth) / 2;
}

thumbnails.forEach((thumbnail, index) => {
  thumbnail.addEventListener('click', event => {
    event.preventDefault();
    gallery.scrollLeft = index * gallery.clientWidth;
  });
});
gallery.addEventListener('scroll', markCurrentThumbnail, {passive: true});
markCurrentThumbnail();
