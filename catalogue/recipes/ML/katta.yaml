title: {fr: Katta, en: Katta}
aliases: [pâtes katta, kata]
summary:
  fr: Les petits vermicelles roulés à la main de Tombouctou et de Gao, grillés puis cuits dans une sauce de mouton les jours de fête.
  en: The tiny hand-rolled noodles of Timbuktu and Gao, toasted and then cooked in a mutton sauce on feast days.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
festive: true
frequency: regional
occasions: [ceremony]
keeps: 2
advance:
  hours: 24
  fr: Pétrissez la farine et l’eau en une pâte ferme. Roulez-en de toutes petites pincées entre deux doigts, en fils courts et fins, ce qui prend une bonne heure. Laissez-les sécher sur un linge jusqu’au lendemain.
  en: Knead the flour and water to a firm dough. Roll tiny pinches between two fingers into short, thin threads, which takes a good hour. Leave them to dry on a cloth until the next day.
art: {vessel: enamel, plating: crown, base: noodles caramel, toppings: [meat]}
ingredients:
  - 350 g wheat_flour
  - 180 ml water | pour la pâte | for the dough
  - 400 g boneless_lamb | en petits cubes | in small cubes
  - 2 tbsp vegetable_oil
  - 2 onion | hachés | chopped
  - 2 tbsp tomato_paste
  - 20 g dried_fish | sans arêtes, pilé | boned and pounded
  - 0.5 tsp aniseed
  - 0.5 tsp black_pepper
  - 1 cinnamon_stick
  - 1 tbsp ghee
  - salt
steps:
  - fr: Faites revenir le mouton et les oignons 10 min dans l’huile à feu vif, puis incorporez le concentré de tomate, le poisson séché, l’anis, le poivre et la cannelle.
    en: Fry the lamb and onions in the oil over high heat for 10 min, then stir in the tomato purée, dried fish, aniseed, pepper and cinnamon.
  - fr: Couvrez largement d’eau, salez et laissez mijoter 55 min sous un couvercle, jusqu’à ce que la viande soit tendre.
    en: Cover with plenty of water, season and simmer under a lid for 55 min, until the meat is tender.
  - fr: Pendant ce temps, grillez les katta 8 min dans une grande poêle sèche, à feu moyen, en remuant jusqu’à ce qu’ils soient blond foncé.
    en: Meanwhile, toast the katta in a large dry pan over medium heat for 8 min, stirring until deep gold.
  - fr: Versez-les dans la sauce et ajoutez de l’eau bouillante pour les couvrir d’un doigt. Cuisez 12 min à feu doux en remuant, jusqu’à ce qu’ils soient tendres et bien enrobés.
    en: Tip them into the sauce and add boiling water to cover them by a finger. Cook on low heat for 12 min, stirring, until tender and well coated.
  - fr: Ôtez la cannelle et arrosez de ghee fondu au moment de servir.
    en: Take out the cinnamon and pour on the melted ghee as you serve.
