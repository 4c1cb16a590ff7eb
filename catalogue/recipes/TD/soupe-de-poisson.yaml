title: {fr: Soupe de capitaine, en: Nile perch soup}
summary:
  fr: Des darnes de capitaine dans un bouillon de tomate à l’ail, comme on le sert au bord du Chari.
  en: Nile perch steaks in a garlicky tomato broth, as served on the banks of the Chari.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: sometimes
keeps: 2
freezes: true
starch: {side: sn-pain, dish: {fr: Soupe de capitaine, en: Nile perch soup}, alternatives: [ci-riz-blanc, td-kissar]}
art: {vessel: bowl, plating: pool, sauce: clear red, toppings: [fish_steak, lime]}
ingredients:
  - 800 g capitaine | en darnes | in steaks
  - 2 onion
  - 4 tomato
  - 4 clove garlic
  - 2 sprig celery
  - 1 tsp ground_coriander
  - 1 green_chilli optional
  - 2 tbsp peanut_oil
  - 1 l water
  - 1 lime
  - 300 g baguette for_starch
  - salt
steps:
  - fr: Attendrissez les oignons émincés 5 min dans l’huile, puis les tomates râpées 5 min avec l’ail pilé et la coriandre.
    en: Soften the sliced onions in the oil for 5 min, then the grated tomatoes for 5 min with the pounded garlic and coriander.
  - fr: Ajoutez l’eau, le céleri, le piment et du sel, et faites bouillir 12 min.
    en: Add the water, celery, chilli and salt, and keep at a boil for 12 min.
  - fr: Immergez le capitaine et pochez-le 12 min à feu doux, jusqu’à ce qu’il s’effeuille. Pressez le citron vert au-dessus.
    en: Sink the Nile perch in it and poach for 12 min on low, until it flakes. Squeeze the lime on top.
  - fr: Distribuez la baguette en morceaux, à tremper dans les bols.
    en: Hand round the baguette in pieces, to dip in the bowls.
    for_starch: true
