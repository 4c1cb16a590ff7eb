title: {fr: Gâteaux arouille, en: Taro fritters}
aliases: [gato arouy]
summary:
  fr: Boules hérissées de taro râpé au gingembre, un en-cas sino-mauricien de l’après-midi.
  en: Spiky balls of grated taro with ginger, a Sino-Mauritian afternoon snack.
type: snack
servings: 6
minutes: 60
frequency: sometimes
keeps: 0
art: {vessel: leaf, plating: pile, toppings: [fritter tan, chilli]}
ingredients:
  - 550 g taro
  - 20 g ginger | râpé | grated
  - 2 spring_onion | ciselés | chopped
  - 50 g cornflour
  - 2 tsp sugar
  - 500 ml vegetable_oil for_frying
  - 0.75 tsp salt
steps:
  - fr: Mains gantées, épluchez et râpez le taro. Malaxez-le avec le gingembre, les oignons verts, la fécule, le sucre et le sel.
    en: With gloved hands, peel and grate the taro. Work it with the ginger, spring onions, cornflour, sugar and salt.
  - fr: Formez des boules lâches de 3 cm et cuisez-les 20 min à la vapeur, car le taro ne doit pas rester cru. Laissez-les sécher 10 min.
    en: Form loose 3 cm balls and steam for 20 min, as taro must not stay raw. Let them dry for 10 min.
  - fr: Faites-les frire 5 min par fournée dans l’huile à 175 °C, jusqu’à ce que les pointes soient cassantes. Égouttez bien.
    en: Fry in the oil at 175 °C for 5 min per batch, until the spikes are brittle. Drain well.
