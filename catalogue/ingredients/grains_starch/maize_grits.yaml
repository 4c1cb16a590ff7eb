name: {fr: semoule de maïs, en: maize grits}
aliases: [polenta, brisures de maïs, corn grits]
unit: g
grams: {ml: 0.66}
sold: {by: weight, size: 500}
families: [maize, semolina]
starch: true
substitutes: [maize_flour, millet_grits]
nutrients: {source: usda-sr:20522, kcal: 370, protein: 7.11, fat: 1.75, carbohydrate: 79.45}
