name: {fr: fromage frais, en: fresh cheese}
aliases: [jben, ayib, cottage cheese, curd cheese, ricotta, fromage blanc, ricotta cheese, جبنة قريش]
local_names: {ET: ayib, MA: jben}
unit: g
grams: {tbsp: 15}
sold: {by: weight, size: 250}
contains: [milk]
families: [cheese]
substitutes: [feta, tofu]
nutrients: {source: usda-sr:01037, kcal: 138, protein: 11.39, fat: 7.91, carbohydrate: 5.14, estimate: true}
