title: {fr: Miyan taushe et tuwo de riz, en: Miyan taushe with tuwo shinkafa}
aliases: [miyar taushe, tuwon shinkafa, pumpkin soup]
summary:
  fr: Sauce de potiron, d’arachide et d’oseille au mouton, préparée à Kano pour les fêtes de Sallah.
  en: Pumpkin, peanut and sorrel soup with mutton, cooked in Kano for the Sallah holidays.
type: soup
meals: [lunch, dinner]
servings: 6
minutes: 100
festive: true
frequency: regional
occasions: [eid_fitr, eid_adha, ceremony]
keeps: 3
freezes: true
goes_with: [ng-masa]
starch: {side: ng-tuwo-shinkafa, dish: {fr: Miyan taushe, en: Miyan taushe}, alternatives: [ng-tuwo-masara, ng-semo, ng-poundo, ng-eba, ng-amala, ng-wheat-swallow]}
art: {vessel: clay, plating: beside, base: ball white, sauce: smooth orange, toppings: [meat, leaves, pumpkin]}
ingredients:
  - 800 g lamb | en morceaux | in pieces
  - 800 g pumpkin | pelé, en cubes | peeled and cubed
  - 100 g peanut_flour
  - 200 g spinach
  - 60 g sorrel_leaves | yakuwa | yakuwa
  - 3 tomato
  - 2 onion
  - 1 scotch_bonnet optional
  - 1 tbsp soumbala
  - 2 tbsp palm_oil
  - 500 g short_grain_rice for_starch
  - salt
steps:
  - fr: Colorez le mouton 8 min dans l’huile de palme. Ajoutez les tomates, les oignons et le piment mixés, le soumbala, du sel et de l’eau à hauteur, puis laissez cuire à couvert 35 min à feu doux.
    en: Brown the lamb in the palm oil for 8 min. Add the blended tomatoes, onions and Scotch bonnet, the locust beans, salt and water to cover, then put the lid on for 35 min.
  - fr: Ajoutez le potiron, cuisez-le 20 min et écrasez-le contre la paroi. Incorporez la poudre d’arachide et laissez mijoter 15 min.
    en: Add the pumpkin, cook for 20 min and mash it against the side of the pot. Stir in the ground peanuts and simmer for 15 min.
  - fr: Pendant ce temps, cuisez le riz 35 min à feu doux dans trois fois son volume d’eau, écrasez-le à la spatule et moulez-le en boules.
    en: Meanwhile, cook the rice gently for 35 min in three times its volume of water, mash it with a paddle and mould it into balls.
    for_starch: true
  - fr: Hachez l’oseille et les épinards et laissez-les fondre 6 min dans la sauce.
    en: Chop the sorrel leaves and spinach and let them melt into the soup for 6 min.
