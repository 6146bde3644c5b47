export function findMark(picture, kind, color) {
  return picture.marks.find((mark) => mark.kind === kind && mark.color === color);
}
