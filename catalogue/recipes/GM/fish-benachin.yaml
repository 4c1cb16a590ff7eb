title: {fr: Benachin au bonga, en: Bonga benachin}
aliases: [fish benachin]
summary:
  fr: Le benachin de tous les jours, au poisson bon marché débarqué à Tanji, avec courge et aubergine amère.
  en: Everyday benachin, made with the cheap fish landed at Tanji, with squash and bitter tomato.
type: main
meals: [lunch]
servings: 4
minutes: 85
frequency: everyday
keeps: 1
goes_with: [sn-beugueudj, sn-bissap]
art: {vessel: enamel, plating: crown, base: rice rust, toppings: [fish, pumpkin, aubergine light_green]}
ingredients:
  - 800 g bonga | écaillée, vidée, coupée en deux | scaled, gutted and halved
  - 1 lime
  - 6 tbsp vegetable_oil
  - 2 onion
  - 3 tomato
  - 3 clove garlic
  - 0.5 tsp black_pepper
  - 3 tbsp tomato_paste
  - 1.3 l water
  - 2 bay_leaf
  - 300 g pumpkin | en tranches | sliced
  - 2 african_aubergine
  - 1 scotch_bonnet optional
  - 480 g rice
  - salt
steps:
  - fr: "Frottez les ethmaloses de citron vert et de sel, séchez-les et faites-les frire 6 min par face dans l’huile, jusqu’à ce qu’elles soient cuites. Réservez-les : leurs arêtes ne doivent pas tomber dans la marmite."
    en: Rub the bonga with the lime and salt, dry it and fry in the oil for 6 min a side, until cooked. Set it aside, so that its bones stay out of the pot.
  - fr: Pilez les oignons, les tomates, l’ail et le poivre, et faites-les réduire 8 min dans cette huile avec le concentré.
    en: Pound the onions, tomatoes, garlic and pepper, and cook them down in that oil with the tomato purée for 8 min.
  - fr: Ajoutez l’eau, le laurier, le potiron, les aubergines, le piment entier et du sel. Après 20 min d’ébullition, sortez les légumes.
    en: Add the water, bay leaves, pumpkin, aubergines, whole Scotch bonnet and salt. After 20 min of boiling, take out the vegetables.
  - fr: Versez le riz rincé, couvrez et cuisez 22 min à feu très doux. Posez dessus le poisson et les légumes et refermez 5 min.
    en: Stir in the rinsed rice, cover and cook on very low heat for 22 min. Lay the fish and vegetables on top and cover again for 5 min.
