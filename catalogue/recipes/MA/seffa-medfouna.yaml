title: {fr: Seffa medfouna, en: Seffa medfouna}
aliases: [seffa au poulet, chaariya medfouna, سفة مدفونة]
summary:
  fr: Dôme de cheveux d’ange à la vapeur qui cache un poulet au safran, servi aux fêtes de famille.
  en: A dome of steamed vermicelli hiding saffron chicken, served at family celebrations.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 100
festive: true
frequency: sometimes
occasions: [ceremony]
keeps: 2
goes_with: [ma-the-menthe]
art: {vessel: plate, plating: crown, base: noodles cream, toppings: [almond, raisin, cinnamon], finish: sugar}
ingredients:
  - 500 g vermicelli | cheveux d’ange courts | short angel hair
  - 900 g chicken_thigh
  - 3 onion | hachés | chopped
  - 2 tsp ground_ginger
  - 2 pinch saffron
  - 90 g raisins
  - 70 g almonds | grillées et concassées | toasted and crushed
  - 40 g butter
  - 3 tbsp vegetable_oil
  - 40 g icing_sugar
  - 2 tsp cinnamon
  - salt
steps:
  - fr: Cuisez le poulet 55 min à couvert et à feu doux avec les oignons, la moitié de l’huile, le gingembre, le safran, du sel et un fond d’eau, jusqu’à ce que son jus soit clair.
    en: Cook the chicken, covered, over low heat for 55 min with the onions, half the oil, the ginger, saffron, salt and a little water, until its juices run clear.
  - fr: Pendant ce temps, enrobez les vermicelles du reste d’huile et passez-les 20 min à la vapeur. Aspergez-les généreusement d’eau salée, démêlez-les et recommencez 20 min.
    en: Meanwhile, coat the vermicelli in the remaining oil and steam for 20 min. Sprinkle liberally with salted water, untangle and steam for 20 min again.
  - fr: Mouillez-les encore, ajoutez les raisins secs et remettez-les 15 min, jusqu’à ce qu’ils soient tendres. Incorporez le beurre.
    en: Wet them once more, add the raisins and steam for 15 min until tender. Toss with the butter.
  - fr: Désossez le poulet et faites réduire sa sauce 8 min. Enfouissez-les sous les vermicelles montés en cône.
    en: Bone the chicken and reduce its sauce for 8 min. Bury both under the vermicelli, heaped into a cone.
  - fr: Décorez de lignes de cannelle, de sucre glace et d’amandes, du sommet vers le bord.
    en: Decorate with lines of cinnamon, icing sugar and almonds running from the peak to the rim.
