title: {fr: Nakati et posho, en: Nakati with posho}
aliases: [nakatti]
summary:
  fr: Feuilles un peu amères d’une aubergine locale, sautées à l’oignon, le légume favori des marchés de Kampala.
  en: The slightly bitter leaves of a local aubergine, fried with onion, the favourite greens of Kampala’s markets.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 2
starch: {side: ug-posho, dish: {fr: Nakati, en: Nakati}, alternatives: [ug-matooke-nature, rw-ibijumba]}
art: {vessel: calabash, plating: beside, base: ball, sauce: leafy dark_green, toppings: [tomato]}
ingredients:
  - 600 g gboma_leaves | à défaut de nakati | in place of nakati
  - 2 onion | émincés | sliced
  - 3 tbsp vegetable_oil
  - 2 tomato | en dés | diced
  - 1 carrot | râpée | grated
  - 900 ml water for_starch | pour le posho | for the posho
  - 350 g maize_flour for_starch
  - salt
steps:
  - fr: Détachez les feuilles de gboma de leurs tiges, lavez-les et coupez-les en rubans.
    en: Strip the gboma leaves from their stems, wash them and cut into ribbons.
  - fr: Faites blondir les oignons 4 min dans l’huile, puis ajoutez les tomates et la carotte pour 3 min.
    en: Turn the onions golden in the oil for 4 min, then add the tomatoes and carrot for 3 min.
  - fr: Ajoutez les feuilles et du sel, couvrez et laissez étuver 14 min à feu doux, sans eau, jusqu’à ce qu’elles soient tendres.
    en: Add the leaves and salt, cover and let them steam for 14 min on low heat, with no water, until tender.
  - fr: Pendant ce temps, jetez la farine de maïs dans l’eau qui bout et malaxez le posho 14 min, jusqu’à ce qu’il forme un bloc.
    en: Meanwhile, throw the maize flour into the water as it boils and mingle the posho for 14 min, until it forms a block.
    for_starch: true
