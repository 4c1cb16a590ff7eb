title: {fr: Sharba libyenne, en: Libyan sharba}
aliases: [sharba libiya, shorba arabiya, شربة ليبية]
summary:
  fr: Soupe d’agneau épicée finie à la menthe séchée, servie chaque soir du ramadan.
  en: A spiced lamb soup finished with dried mint, served every evening of Ramadan.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: everyday
occasions: [iftar]
keeps: 3
freezes: true
goes_with: [ma-dattes-lait, ly-bureek, ly-mbattan]
starch: {side: ma-pain-rond, dish: {fr: Sharba libyenne, en: Libyan sharba}, alternatives: [dz-baguette]}
art: {vessel: bowl, plating: pool, sauce: minced red orange, toppings: [chickpeas, lime yellow], finish: herbs}
ingredients:
  - 280 g boneless_lamb | en tout petits dés | very finely diced
  - 110 g orzo
  - 0.5 tin tinned_chickpeas | égouttés | drained
  - 1 onion | haché fin | finely chopped
  - 3 tbsp tomato_paste
  - 1 bunch parsley | haché | chopped
  - 2 tsp baharat | à défaut de hararat libyen | standing in for Libyan hararat
  - 1 tsp turmeric
  - 1 tbsp dried_mint
  - 3 tbsp olive_oil
  - 1.6 l water
  - 1 lemon
  - 200 g round_bread for_starch
  - salt
steps:
  - fr: Laissez l’agneau et l’oignon suer 8 min dans l’huile. Ajoutez baharat, curcuma, concentré de tomate et la moitié du persil, et remuez 3 min.
    en: Let the lamb and onion sweat in the oil for 8 min. Add the baharat, turmeric, tomato purée and half the parsley, and stir for 3 min.
  - fr: Ajoutez l’eau, salez et faites frémir 40 min.
    en: Add the water, season and simmer for 40 min.
  - fr: Ajoutez langues d’oiseau et pois chiches pour 12 min, jusqu’à ce que les pâtes soient tendres.
    en: Add the orzo and chickpeas for 12 min, until the pasta is soft.
  - fr: Feu éteint, frottez la menthe séchée entre vos mains au-dessus de la marmite et ajoutez le reste du persil. Servez avec le citron.
    en: With the heat off, rub the dried mint between your hands over the pot and add the remaining parsley. Serve with the lemon.
  - fr: Présentez le pain à côté.
    en: Serve the bread alongside.
    for_starch: true
