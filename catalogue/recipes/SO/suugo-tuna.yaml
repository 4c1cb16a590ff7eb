title: {fr: Spaghettis au suugo de thon, en: Spaghetti with tuna suugo}
aliases: [baasto iyo tuna]
summary:
  fr: Sauce tomate au thon en boîte et au xawaash, le plat de pâtes des jours pressés.
  en: A tomato sauce with tinned tuna and xawaash, the pasta dish for hurried days.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 2
freezes: true
goes_with: [so-basbaas]
starch: {side: so-baasto-cad, dish: {fr: Suugo au thon, en: Tuna suugo}, alternatives: [mu-riz-blanc]}
art: {vessel: plate, plating: beside, base: noodles, sauce: minced red, toppings: [lime]}
ingredients:
  - 2 tin tinned_tuna | égoutté | drained
  - 1 onion | haché | chopped
  - 1 green_pepper | en petits dés | finely diced
  - 3 clove garlic | pilées | crushed
  - 2 tsp xawaash
  - 1 tin tinned_tomatoes
  - 3 tbsp vegetable_oil
  - 0.5 bunch fresh_coriander optional
  - 1 lime
  - 350 g spaghetti for_starch
  - salt
steps:
  - fr: Attendrissez l’oignon et le poivron 5 min dans l’huile, avec l’ail et le xawaash sur la fin.
    en: Soften the onion and green pepper in the oil for 5 min, with the garlic and xawaash towards the end.
  - fr: Écrasez-y les tomates, salez et laissez-les perdre leur eau 14 min.
    en: Crush in the tomatoes, season and let them lose their water for 14 min.
  - fr: Pendant ce temps, donnez aux spaghettis 10 min d’ébullition dans de l’eau salée et égouttez-les.
    en: Meanwhile, boil the spaghetti for 10 min in salted water and drain it.
    for_starch: true
  - fr: Réchauffez le thon 3 min dans la sauce, puis ajoutez la coriandre ciselée et le jus du citron vert.
    en: Heat the tuna in the sauce for 3 min, then add the chopped coriander and the lime juice.
  - fr: Versez sur les spaghettis.
    en: Pour over the spaghetti.
    for_starch: true
