name: {fr: wagashi, en: wagashi}
aliases: [wagasi, fromage peul, Fulani cheese, wara]
local_names: {BJ: fromage peul, NG: wara}
unit: g
grams: {slice: 40}
sold: {by: weight, size: 250}
contains: [milk]
families: [cheese]
substitutes: [tofu, feta]
nutrients: {source: usda-sr:01026, kcal: 300, protein: 22.17, fat: 22.35, carbohydrate: 2.19, estimate: true}
