name: {fr: tripes, en: tripe}
aliases: [gras-double, shaki, matumbo, mogodu, boyaux, intestins, intestines, panse, كرشة, دوارة, abodi]
local_names: {KE: matumbo, MA: douara, NG: shaki, ZA: mogodu}
unit: g
sold: {by: weight, size: 250}
contains: [meat]
families: [beef, lamb, red_meat, offal]
min_cook_minutes: 10
cook_first: {fr: "Lavez, puis faites bouillir environ 1 h 30, jusqu’à ce qu’elles soient tendres.", en: "Wash, then boil for about 1 h 30, until tender."}
substitutes: [beef, mushroom]
nutrients: {source: usda-sr:13341, kcal: 85, protein: 12.07, fat: 3.69, carbohydrate: 0}
