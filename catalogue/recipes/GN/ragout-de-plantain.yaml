title: {fr: Ragoût de bananes plantains, en: Forest plantain pottage}
summary:
  fr: Plantains verts et feuilles cuits dans une seule marmite, le repas des plantations de Guinée forestière.
  en: Green plantains and leaves cooked in one pot, the meal on the plantations of Forest Guinea.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
art: {vessel: pot, plating: pool, sauce: smooth orange, toppings: [plantain yellow, leaves, chilli]}
ingredients:
  - 5 green_plantain
  - 1 onion
  - 15 g ginger
  - 2 bird_chilli
  - 1 tbsp soumbala
  - 150 g sweet_potato_leaves | déchirées | torn
  - 4 tbsp palm_oil
  - salt
steps:
  - fr: Fendez la peau des plantains, retirez-la et coupez-les en tronçons. Couvrez-les tout juste d’eau salée et faites bouillir 15 min.
    en: Slit and strip the plantains and cut them into chunks. Just cover with salted water and boil for 15 min.
  - fr: Écrasez ensemble l’oignon, le gingembre, les piments et le soumbala ; ajoutez-les avec l’huile de palme pour 15 min.
    en: Crush the onion, ginger, chillies and locust beans together; add them with the palm oil for 15 min.
  - fr: Pilez quelques tronçons et remettez-les avec les feuilles de patate douce. Cuisez 8 min, jusqu’à ce que le jus soit velouté.
    en: Pound a few chunks and return them with the sweet potato leaves. Cook for 8 min, until the broth is velvety.
