// Prints the accuracy and the failures for each JSON Lines file given as an argument.
import { maskContactDetails } from '../src/index';
import { findChangedPhrases, findLeakedDetails, readCases } from '../test/labelled-cases';

function formatRatio(count: number, total: number): string {
  return `${count}/${total} (${((100 * count) / Math.max(total, 1)).toFixed(1)}%)`;
}

for (const path of process.argv.slice(2)) {
  const cases = readCases(path);
  const cleanCases = cases.filter(({ category }) => category === 'clean');
  const sensitiveCases = cases.filter(({ category }) => category !== 'clean');
  const detailCount = sensitiveCases.flatMap(({ sensitive }) => sensitive).length;
  const leakCount = sensitiveCases.flatMap(findLeakedDetails).length;
  const failures = {
    leaked: sensitiveCases.filter((labelledCase) => findLeakedDetails(labelledCase).length > 0),
    changed: cleanCases.filter(({ text }) => maskContactDetails(text) !== text),
    overmasked: sensitiveCases.filter((labelledCase) => findChangedPhrases(labelledCase).length > 0),
  };

  console.log(path);
  console.log(`  Details hidden: ${formatRatio(detailCount - leakCount, detailCount)}`);
  console.log(`  Clean messages changed: ${formatRatio(failures.changed.length, cleanCases.length)}`);
  console.log(`  Messages that lost adjacent words: ${formatRatio(failures.overmasked.length, sensitiveCases.length)}`);
  for (const [failureType, failedCases] of Object.entries(failures)) {
    for (const { text } of failedCases) {
      console.log(`    ${failureType}: ${JSON.stringify(text)} -> ${JSON.stringify(maskContactDetails(text))}`);
    }
  }
}
