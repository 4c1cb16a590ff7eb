title: {fr: Hassa de Derna, en: Derna hassa}
aliases: [hassa dernawi, hasaa, حساء درناوي]
summary:
  fr: Soupe d’hiver de l’est du pays, à l’agneau et à la tomate, liée à la farine et très parfumée de basilic.
  en: A winter soup of lamb and tomato from the east of the country, thickened with flour and fragrant with basil.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 95
frequency: regional
keeps: 3
freezes: true
starch: {side: ma-pain-rond, dish: {fr: Hassa de Derna, en: Derna hassa}, alternatives: [dz-baguette]}
art: {vessel: clay, plating: pool, sauce: creamy rust, toppings: [meat, lime yellow], finish: herbs}
ingredients:
  - 350 g boneless_lamb | en petits dés | finely diced
  - 1 bunch basil
  - 0.5 bunch fresh_coriander
  - 6 sprig mint
  - 4 clove garlic
  - 1 green_chilli optional
  - 2 tomato | râpées | grated
  - 2 tbsp tomato_paste
  - 1 tsp turmeric
  - 50 g wheat_flour
  - 3 tbsp olive_oil
  - 1.4 l water
  - 1 lemon
  - 300 g round_bread for_starch
  - salt
steps:
  - fr: Hachez très finement les feuilles de basilic, de coriandre et de menthe avec l’ail et le piment.
    en: Chop the basil, coriander and mint leaves very finely with the garlic and chilli.
  - fr: Faites revenir l’agneau 5 min dans l’huile à feu moyen. Ajoutez les herbes, le curcuma, les tomates et le concentré de tomate, et remuez encore 5 min.
    en: Fry the lamb in the oil over medium heat for 5 min. Add the herbs, turmeric, tomatoes and tomato purée, and stir for 5 min more.
  - fr: Versez les trois quarts de l’eau, salez et laissez frémir 50 min à couvert, jusqu’à ce que la viande soit tendre.
    en: Pour in three quarters of the water, season and simmer, covered, for 50 min, until the meat is tender.
  - fr: Délayez la farine dans le reste d’eau froide et versez-la en filet dans la soupe. Remuez 12 min à feu doux, jusqu’à ce qu’elle nappe la cuillère.
    en: Whisk the flour into the remaining cold water and trickle it into the soup. Stir over low heat for 12 min, until it coats the spoon.
  - fr: Servez très chaud, avec des quartiers de citron.
    en: Serve very hot, with wedges of the lemon.
  - fr: Présentez le pain à côté.
    en: Serve the bread alongside.
    for_starch: true
