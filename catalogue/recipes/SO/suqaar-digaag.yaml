title: {fr: Suqaar de poulet, en: Chicken suqaar}
aliases: [suqaar digaag]
summary:
  fr: Petits dés de poulet sautés avec poivrons et tomate, un repas de ville vite prêt.
  en: Small dice of chicken sautéed with peppers and tomato, a quickly made town meal.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: sometimes
keeps: 3
freezes: true
goes_with: [so-basbaas]
starch: {side: mu-riz-blanc, dish: {fr: Suqaar de poulet, en: Chicken suqaar}, alternatives: [so-kimis, so-canjeero-nature]}
art: {vessel: plate, plating: beside, base: rice, sauce: chunky gold, toppings: [meat tan, pepper, lime]}
ingredients:
  - 500 g chicken_breast | en dés de 1,5 cm | in 1.5 cm dice
  - 1 onion | émincé | sliced
  - 1 green_pepper | en dés | diced
  - 1 tomato | en dés | diced
  - 3 clove garlic | pilées | crushed
  - 1 tbsp xawaash
  - 3 tbsp vegetable_oil
  - 1 lime
  - 300 g basmati_rice for_starch
  - salt
steps:
  - fr: Étalez le poulet dans l’huile très chaude et laissez-le colorer 6 min en le remuant peu.
    en: Spread the chicken in the very hot oil and let it colour for 6 min, stirring little.
  - fr: Pendant ce temps, mettez le riz lavé à cuire 14 min sous un couvercle, dans une fois et demie son volume d’eau salée.
    en: Meanwhile, put the washed rice on for 14 min under a lid, in one and a half times its volume of salted water.
    for_starch: true
  - fr: Ajoutez au poulet l’oignon, l’ail, le xawaash, la tomate et du sel. Couvrez 8 min à feu moyen, jusqu’à ce qu’il soit cuit à cœur.
    en: Add the onion, garlic, xawaash, tomato and salt to the chicken. Cover for 8 min over medium heat, until it is cooked through.
  - fr: Faites-y sauter le poivron 3 min pour qu’il reste ferme et pressez le citron vert.
    en: Toss in the green pepper for 3 min so that it stays firm, and squeeze in the lime.
  - fr: Servez avec le riz.
    en: Serve with the rice.
    for_starch: true
