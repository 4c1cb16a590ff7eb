title: {fr: Ragoût de bananes plantains, en: Forest plantain pottage}
summary:
  fr: Plantains verts, poisson fumé et feuilles cuits à l’huile rouge dans une seule marmite, un repas de Guinée forestière.
  en: Green plantains, smoked fish and leaves cooked with red oil in one pot, a meal from Forest Guinea.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: regional
keeps: 2
art: {vessel: pot, plating: pool, sauce: smooth orange, toppings: [plantain yellow, smoked_fish, leaves]}
ingredients:
  - 5 green_plantain
  - 1 onion
  - 15 g ginger
  - 2 bird_chilli optional
  - 1 tbsp soumbala
  - 150 g sweet_potato_leaves | déchirées | torn
  - 4 tbsp palm_oil
  - 180 g smoked_fish | sans arêtes | boned
  - salt
steps:
  - fr: Fendez la peau des plantains, retirez-la et coupez la chair en tronçons. Couvrez-les tout juste d’eau salée et faites bouillir 15 min.
    en: Slit the plantains’ skins, peel them off and cut the flesh into chunks. Just cover with salted water and boil for 15 min.
  - fr: Écrasez ensemble l’oignon, le gingembre, les piments et le soumbala ; ajoutez-les avec le poisson fumé et l’huile de palme, et laissez cuire 15 min.
    en: Crush the onion, ginger, chillies and locust beans together; add them with the smoked fish and palm oil, and cook for 15 min.
  - fr: Pilez quelques tronçons et remettez-les avec les feuilles de patate douce. Cuisez 8 min, jusqu’à ce que le jus soit velouté.
    en: Pound a few chunks and return them with the sweet potato leaves. Cook for 8 min, until the broth is velvety.
