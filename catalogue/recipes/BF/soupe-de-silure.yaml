title: {fr: Soupe de silure, en: Catfish soup with soumbala}
aliases: [soupe de poisson]
summary:
  fr: Tronçons de silure dans un bouillon poivré au soumbala, que l’on mange avec du pain.
  en: Thick slices of catfish in a peppery soumbala broth, eaten with bread.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: sometimes
keeps: 2
freezes: true
starch: {side: sn-pain, dish: {fr: Soupe de silure, en: Catfish soup with soumbala}, alternatives: [ci-riz-blanc, ci-attieke-nature]}
art: {vessel: bowl, plating: pool, sauce: clear rust, toppings: [fish_steak grey, bread_slice], finish: herbs}
ingredients:
  - 900 g catfish | en tronçons | in thick slices
  - 2 tbsp soumbala
  - 3 tomato
  - 1 onion
  - 3 clove garlic
  - 1 tsp black_pepper
  - 0.5 bunch parsley
  - 900 ml water
  - 300 g baguette for_starch
  - salt
steps:
  - fr: Mixez soumbala, tomates, oignon, ail et poivre avec l’eau. Salez et faites bouillir 10 min à feu vif.
    en: Blend the locust beans, tomatoes, onion, garlic and black pepper with the water. Season and boil hard for 10 min.
  - fr: Pendant ce temps, arrosez le silure d’eau très chaude et grattez le voile blanc de sa peau.
    en: Meanwhile, douse the catfish with very hot water and scrape the white film from its skin.
  - fr: Pochez-le 12 min dans le bouillon, à feu réduit, jusqu’à ce que l’arête se dégage.
    en: Poach it in the broth for 12 min over reduced heat, until the bone comes free.
  - fr: Parsemez la soupe de persil haché.
    en: Scatter the chopped parsley over the soup.
  - fr: Servez avec la baguette.
    en: Serve with the baguette.
    for_starch: true
