name: {fr: pomme de terre, en: potato}
plural: {fr: pommes de terre, en: potatoes}
aliases: [Irish potato, pombiteer, russet potato, new potatoes, baby potatoes, pommes de terre nouvelles, بطاطس, pdt, waru, Yukon gold potato, viazi]
unit: g
grams: {piece: 150, ml: 0.74}
sold: {by: weight, size: 500}
edible: 0.85
families: [potato, any_potato]
starch: true
substitutes: [sweet_potato, yam]
nutrients: {source: usda-sr:11352, kcal: 77, protein: 2.02, fat: 0.09, carbohydrate: 17.47}
