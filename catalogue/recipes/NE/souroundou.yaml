title: {fr: Souroundou, en: Souroundou}
aliases: [surundu, riz au gras nigérien]
summary:
  fr: Le riz au gras zarma, cuit dans le jus du mouton avec du soumbala, en semaine comme aux baptêmes.
  en: The Zarma one-pot rice, cooked in mutton juices with soumbala, on weekdays and at namings alike.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: everyday
occasions: [ceremony, eid_fitr]
keeps: 1
goes_with: [ne-lemou-hari, ne-kopto]
art: {vessel: enamel, plating: crown, base: rice orange, toppings: [meat, pumpkin, chilli]}
ingredients:
  - 450 g lamb | en morceaux | in pieces
  - 4 tbsp peanut_oil
  - 3 onion | émincés | sliced
  - 3 tomato | écrasées | crushed
  - 1 tbsp tomato_paste
  - 1 tbsp soumbala
  - 2 clove garlic
  - 0.5 tsp black_pepper
  - 1.1 l water
  - 250 g pumpkin | en gros morceaux | in large pieces
  - 1 scotch_bonnet optional
  - 400 g rice
  - salt
steps:
  - fr: Faites roussir le mouton et les oignons 12 min dans l’huile. Ajoutez les tomates et le concentré et laissez-les fondre 5 min.
    en: Brown the mutton and onions well in the oil for 12 min. Add the tomatoes and tomato purée and let them break down for 5 min.
  - fr: Pilez le soumbala, l’ail et le poivre, et mettez-les dans la marmite avec l’eau et du sel. Laissez mijoter 35 min à couvert.
    en: Pound the locust beans, garlic and pepper, and put them in the pot with the water and salt. Simmer, covered, for 35 min.
  - fr: Versez le riz lavé, que le jus doit dépasser d’un doigt, et posez dessus le potiron et le piment entier.
    en: Tip in the washed rice, with the liquid a finger above it, and set the pumpkin and whole Scotch bonnet on top.
  - fr: Fermez et cuisez 25 min à feu très doux, jusqu’à ce que le riz soit sec et le potiron tendre.
    en: Close the pot and cook on very low heat for 25 min, until the rice is dry and the pumpkin tender.
