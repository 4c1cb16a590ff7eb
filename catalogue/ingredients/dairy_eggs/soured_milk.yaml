name: {fr: lait caillé, en: soured milk}
aliases: [amasi, maas, maziwa lala, kossam, sour milk, madila, omaere, رايب, لبن رايب, mala]
local_names: {BW: madila, CM: kossam, KE: maziwa lala, NA: omaere, RW: ikivuguto, ZA: amasi}
unit: ml
grams: {ml: 1.03}
sold: {by: volume, size: 250}
contains: [milk]
families: [fermented_milk]
substitutes: [buttermilk, yoghurt, coconut_milk]
nutrients: {source: usda-sr:01230, kcal: 62, protein: 3.21, fat: 3.31, carbohydrate: 4.88, estimate: true}
