title: {fr: Shorba à l’avoine, en: Oat shorba}
aliases: [aja shorba]
summary:
  fr: Soupe épaisse d’avoine et de viande, bue chaque soir du ramadan à la rupture du jeûne.
  en: A thick soup of oats and meat, taken each evening in Ramadan to break the fast.
type: soup
servings: 6
minutes: 70
frequency: sometimes
occasions: [iftar]
keeps: 3
freezes: true
goes_with: [et-sambusa-lentilles]
art: {vessel: bowl, plating: pool, sauce: creamy orange, toppings: [meat, carrot, lime]}
ingredients:
  - 250 g beef | en très petits dés | very finely diced
  - 1 onion | haché | chopped
  - 1 tbsp vegetable_oil
  - 2 tomato | râpées | grated
  - 1 carrot | en dés | diced
  - 1 tsp cumin
  - 1.6 l water
  - 110 g oats
  - 1 lime
  - salt
steps:
  - fr: Saisissez le bœuf et l’oignon dans l’huile 6 min, puis ajoutez les tomates, la carotte et le cumin.
    en: Sear the beef and onion in the oil for 6 min, then add the tomatoes, carrot and cumin.
  - fr: Versez l’eau, salez et faites frémir 40 min.
    en: Cover with the water, season and simmer for 40 min.
  - fr: Versez les flocons d’avoine et remuez 15 min à feu doux, jusqu’à ce que la soupe soit veloutée. Pressez le citron vert dans les bols.
    en: Add the oats and stir over low heat for 15 min, until velvety. Squeeze the lime into the bowls.
