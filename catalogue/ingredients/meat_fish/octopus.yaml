name: {fr: poulpe, en: octopus}
aliases: [pieuvre, ourite, zourit, pweza, أخطبوط, قرنيط]
local_names: {KE: pweza, MU: ourite, SC: zourit, TZ: pweza}
unit: g
grams: {piece: 1200}
sold: {by: weight, size: 500}
edible: 0.9
contains: [shellfish]
substitutes: [squid, white_fish_fillet]
nutrients: {source: usda-sr:15166, kcal: 82, protein: 14.91, fat: 1.04, carbohydrate: 2.2}
