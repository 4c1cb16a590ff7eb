name: {fr: crème liquide, en: cream}
aliases: [crème, crème fraîche, whipping cream, double cream, single cream, heavy cream, heavy whipping cream, crème épaisse, crème fraîche épaisse, crème fraîche liquide, crème fleurette, قشطة, قشدة, crème entière]
unit: ml
grams: {ml: 1}
sold: {by: volume, size: 200}
contains: [milk]
substitutes: [coconut_milk, evaporated_milk]
nutrients: {source: usda-sr:01052, kcal: 292, protein: 2.17, fat: 30.91, carbohydrate: 2.96}
