name: {fr: souchet, en: tiger nuts}
aliases: [pois sucrés, chufa, tchongon, atadwe, tigernuts]
local_names: {CI: tchongon, GH: atadwe}
unit: g
grams: {tbsp: 10}
sold: {by: weight, size: 250}
substitutes: [desiccated_coconut, almonds]
nutrients: {source: usda-sr:12059, kcal: 509, protein: 8.1, fat: 31.41, carbohydrate: 53.66, estimate: true}
