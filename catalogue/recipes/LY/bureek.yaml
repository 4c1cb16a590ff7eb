title: {fr: Bourik à la viande, en: Libyan bureek}
aliases: [bureek bil laham]
summary:
  fr: Feuilleté de viande épicée cuit en plaque et coupé en carrés, à côté de la soupe du ramadan.
  en: A tray of spiced meat pastry cut into squares, set beside the Ramadan soup.
type: starter
servings: 6
minutes: 60
art: {vessel: enamel, plating: pile, toppings: [square gold]}
ingredients:
  - 10 filo_pastry
  - 350 g minced_beef
  - 2 onion | hachés | chopped
  - 1 bunch parsley | haché | chopped
  - 2 tsp baharat
  - 2 egg
  - 120 ml milk
  - 4 tbsp vegetable_oil
  - salt
steps:
  - fr: Faites sauter le bœuf haché et les oignons 12 min avec le baharat et du sel, jusqu’à ce qu’ils soient secs. Ajoutez le persil.
    en: Fry the minced beef and onions for 12 min with the baharat and salt, until dry. Add the parsley.
  - fr: Empilez la moitié des feuilles de filo dans un plat en les enduisant d’huile, étalez la viande et couvrez de même. Découpez en carrés.
    en: Stack half the filo sheets in a dish, brushing them with oil, spread on the meat and cover in the same way. Cut into squares.
  - fr: Arrosez des œufs battus avec le lait et cuisez 28 min à 190 °C, jusqu’à ce que le dessus soit doré et soufflé.
    en: Pour over the eggs beaten with the milk and bake at 190 °C for 28 min, until the top is golden and puffed.
