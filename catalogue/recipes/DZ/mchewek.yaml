title: {fr: Mchewek, en: Mchewek}
aliases: [mchouek, مشوك]
summary:
  fr: Bouchées moelleuses hérissées d’amandes concassées, les plus simples des gâteaux de l’Aïd.
  en: Chewy mouthfuls bristling with chopped almonds, the simplest of the Eid cakes.
type: dessert
servings: 8
minutes: 40
frequency: sometimes
occasions: [eid_fitr, ceremony]
keeps: 7
freezes: true
goes_with: [ma-the-menthe]
art: {vessel: plate, plating: pile, toppings: [fritter beige, almond]}
ingredients:
  - 250 g ground_almonds
  - 100 g sugar
  - 1 sachet vanilla_sugar
  - 2 egg
  - 100 g almonds | concassées | chopped
steps:
  - fr: Mettez de côté un peu de blanc d’œuf. Ajoutez juste assez du reste à la poudre d’amande, au sucre et au sucre vanillé pour une pâte malléable.
    en: Put aside a little egg white. Add just enough of the rest to the ground almonds, sugar and vanilla sugar for a pliable paste.
  - fr: Roulez des billes de 3 cm, mouillez-les du blanc réservé et couvrez-les d’amandes concassées.
    en: Roll 3 cm balls, wet them with the reserved white and cover with the chopped almonds.
  - fr: Posez-les dans des caissettes et enfournez 16 min à 160 °C (four préchauffé).
    en: Sit them in paper cases and bake in a preheated oven at 160 °C for 16 min.
  - fr: "Sortez-les encore mous, dès que les pointes blondissent : ils durcissent en refroidissant."
    en: "Take them out still soft, as soon as the tips colour: they firm up as they cool."
