title: {fr: Om Ali, en: Om Ali}
aliases: [umm ali, oum ali, أم علي]
summary:
  fr: Feuilletage noyé de lait chaud et gratiné à la crème, le dessert des noces et du ramadan.
  en: Pastry drowned in hot milk and browned under cream, the pudding of weddings and Ramadan.
type: dessert
servings: 6
minutes: 45
frequency: sometimes
occasions: [iftar, ceremony]
keeps: 2
art: {vessel: clay, plating: pool, base: bake cream, toppings: [raisin, almond, coconut]}
ingredients:
  - 1 puff_pastry | rouleau | sheet
  - 900 ml milk
  - 100 g sugar
  - 150 ml cream
  - 50 g hazelnuts optional | concassées | chopped
  - 40 g raisins optional
  - 3 tbsp desiccated_coconut
steps:
  - fr: Cuisez la pâte feuilletée à plat 18 min au four préchauffé à 200 °C, jusqu’à ce qu’elle soit sèche et dorée.
    en: Bake the puff pastry flat in a preheated oven at 200 °C for 18 min, until dry and golden.
  - fr: Brisez-la dans un plat avec les noisettes, les raisins secs et la noix de coco.
    en: Shatter it into a dish with the hazelnuts, raisins and coconut.
  - fr: Faites bouillir le lait et le sucre, versez dessus et laissez imbiber 5 min.
    en: Boil the milk and sugar, pour over and let it soak for 5 min.
  - fr: Nappez de crème et remettez 12 min en haut du four à 230 °C. Servez bouillonnant.
    en: Spread with the cream and return to the top of the oven at 230 °C for 12 min. Serve bubbling.
