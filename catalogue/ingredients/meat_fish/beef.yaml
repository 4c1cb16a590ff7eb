name: {fr: bœuf, en: beef}
aliases: [bœuf à braiser, stewing beef, paleron, viande de bœuf, bœuf sans os, beef chuck, chuck roast, beef stew meat, brisket, cow meat, لحم بقري, لحم البقر, لحم بقر, braising steak, bœuf à bourguignon, macreuse]
unit: g
sold: {by: weight, size: 250}
contains: [meat]
families: [beef, red_meat]
substitutes: [boneless_lamb, goat, mushroom]
cheaper: [beef_on_bone]
nutrients: {source: usda-sr:13954, kcal: 165, protein: 20.64, fat: 8.55, carbohydrate: 0}
