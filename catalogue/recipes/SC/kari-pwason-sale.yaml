title: {fr: Kari pwason sale, en: Salt fish curry}
aliases: [cari de poisson salé]
summary:
  fr: Poisson salé et aubergine dans un cari de coco, le plat des mois où la mer est trop forte pour pêcher.
  en: Salt fish and aubergine in a coconut curry, the dish for months when the sea is too rough for fishing.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: sometimes
keeps: 2
freezes: true
goes_with: [sc-satini-papay]
starch: {side: tz-wali-mweupe, dish: {fr: Kari pwason sale, en: Salt fish curry}, alternatives: [st-fruta-pao-cozida, cm-manioc-bouilli]}
advance:
  hours: 18
  fr: Faites tremper la morue au réfrigérateur, en changeant l’eau trois fois.
  en: Soak the salt cod in the fridge, changing the water three times.
art: {vessel: clay, plating: beside, base: rice, sauce: creamy yellow, toppings: [smoked_fish, aubergine]}
ingredients:
  - 280 g salt_cod
  - 2 aubergine | en bâtons | in thick sticks
  - 1 onion | haché | chopped
  - 3 clove garlic | pilé | pounded
  - 1 tbsp curry_powder
  - 1 tsp turmeric
  - 1 cinnamon_stick
  - 300 ml coconut_milk
  - 150 ml water
  - 2 tbsp vegetable_oil
  - 300 g rice for_starch
steps:
  - fr: Séchez la morue dessalée, détaillez-la en bouchées sans arêtes et faites-la dorer 5 min dans l’huile.
    en: Dry the soaked cod, cut it into boneless bites and brown it in the oil for 5 min.
  - fr: Ajoutez l’oignon, l’ail et les aubergines, poudrez de curry et de curcuma et remuez 5 min.
    en: Add the onion, garlic and aubergines, dust with the curry powder and turmeric and stir for 5 min.
  - fr: Versez le lait de coco et l’eau, glissez-y la cannelle et laissez mijoter 22 min, jusqu’à ce que les aubergines s’écrasent. Le poisson suffit à saler.
    en: Pour in the coconut milk and water, tuck in the cinnamon and simmer for 22 min, until the aubergines crush easily. The fish seasons it enough.
  - fr: Pendant ce temps, cuisez le riz 17 min sous un couvercle dans deux fois son volume d’eau, et servez-le à côté.
    en: Meanwhile, cook the rice under a lid for 17 min in twice its volume of water, and serve it alongside.
    for_starch: true
