/** Returns the text of each element that overflows its box or the window's width. */
async function findClippedText(page) {
  const dialog = page.locator('[role="dialog"]');
  const frontLayer = (await dialog.count()) > 0 ? dialog : page;
  return frontLayer
    .locator('div[dir="auto"]:not([aria-hidden])')
    .evaluateAll(elements =>
      elements
        .filter(element => element.checkVisibility({ opacityProperty: true }))
        .filter(
          element => getComputedStyle(element).textOverflow !== 'ellipsis',
        )
        .filter(element => {
          const { left, right } = element.getBoundingClientRect();
          return (
            left < 0 ||
            right > window.innerWidth ||
            element.scrollWidth > element.clientWidth + 1
          );
        })
        .map(element => element.textContent),
    );
}

/** Returns the name of each control that is smaller than 44 x 44. */
function findSmallTargets(page) {
  return page
    .locator('button, input, [role="tab"], [role="radio"], [role="switch"]')
    .evaluateAll(elements =>
      elements
        .filter(element => element.checkVisibility())
        .filter(
          element => Math.min(element.offsetWidth, element.offsetHeight) < 44,
        )
        .map(element => element.ariaLabel ?? element.textContent),
    );
}

module.exports = { findClippedText, findSmallTargets };
