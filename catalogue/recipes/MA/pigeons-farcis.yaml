title: {fr: Pigeons farcis au couscous, en: Pigeons stuffed with couscous}
aliases: [hmam maamar, frakh maamrine, حمام معمر]
summary:
  fr: Pigeons braisés au safran, garnis de couscous aux amandes et aux raisins, un plat d’apparat de Fès.
  en: Saffron-braised pigeons filled with almond and raisin couscous, a showpiece from Fez.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 115
festive: true
frequency: rare
occasions: [ceremony]
keeps: 2
art: {vessel: plate, plating: crown, base: couscous, toppings: [whole_chicken caramel, almond, raisin]}
ingredients:
  - 1.2 kg pigeon | un petit par personne, vidé | a small one each, drawn
  - 280 g couscous
  - 50 g almonds | grillées et hachées | toasted and chopped
  - 60 g raisins
  - 2 onion | râpés | grated
  - 1 tsp cinnamon
  - 1 tsp ground_ginger
  - 1 pinch saffron
  - 1 tbsp honey
  - 25 g butter
  - 500 ml water | pour la sauce | for the sauce
  - salt
steps:
  - fr: Faites gonfler le couscous 10 min dans son volume d’eau bouillante salée. Égrenez-le avec la moitié du beurre, les amandes, les raisins secs et la cannelle.
    en: Soak the couscous for 10 min in its own volume of boiling salted water. Fork in half the butter, the almonds, raisins and cinnamon.
  - fr: Remplissez-en les pigeons et cousez-les ; gardez le reste de la farce.
    en: Fill the pigeons with it and sew them up; keep the rest of the stuffing.
  - fr: Dorez-les 10 min dans le beurre restant avec les oignons, le gingembre, le safran et du sel. Ajoutez l’eau et braisez 1 h à couvert et à feu doux, jusqu’à ce que la cuisse soit tendre, le jus clair et la farce brûlante à cœur.
    en: Brown them for 10 min in the remaining butter with the onions, ginger, saffron and salt. Add the water and braise, covered, over low heat for 1 h, until the legs are tender, the juices run clear and the stuffing is piping hot inside.
  - fr: Ajoutez le miel et laquez les oiseaux 10 min à feu vif. Servez-les sur le reste de couscous réchauffé à la vapeur.
    en: Add the honey and glaze the birds over high heat for 10 min. Serve on the remaining couscous, reheated in a steamer.
