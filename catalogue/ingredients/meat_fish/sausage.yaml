name: {fr: saucisse, en: sausage}
plural: {fr: saucisses, en: sausages}
aliases: [saucisse fumée, smoked sausage, سجق, نقانق]
unit: g
grams: {piece: 80}
sold: {by: weight, size: 250}
components: [pork_sausage, merguez, boerewors, frankfurter]
substitutes: [frankfurter, mushroom]
nutrients: {source: usda-sr:07063, kcal: 287, protein: 15.37, fat: 24.78, carbohydrate: 0.72, estimate: true}
