title: {fr: Toffi, en: Toffi}
aliases: [tofi, bonbons au lait]
summary:
  fr: Billes de caramel au lait concentré, la friandise des sorties d’école.
  en: Marbles of condensed milk toffee, the sweet sold at school gates.
type: dessert
servings: 10
minutes: 40
frequency: sometimes
keeps: 7
art: {vessel: bowl, plating: pile, toppings: [fritter caramel]}
ingredients:
  - 1 tin condensed_milk
  - 2 tbsp vegetable_oil
  - 0.5 lime
steps:
  - fr: Chauffez la moitié de l’huile dans une poêle épaisse et versez le lait concentré sucré.
    en: Warm half the oil in a heavy pan and pour in the condensed milk.
  - fr: Remuez sans arrêt 18 min à feu doux, jusqu’à ce que la masse brunisse et se décolle d’un bloc. Ajoutez quelques gouttes de citron vert.
    en: Stir non-stop on low for 18 min, until it browns and comes away in one lump. Add a few drops of lime.
  - fr: "Renversez sur une plaque enduite du reste d’huile et attendez 8 min : le caramel chaud cause de graves brûlures."
    en: "Turn onto a tray greased with the remaining oil and wait 8 min: hot toffee burns badly."
  - fr: Dès que vous pouvez le toucher, roulez des billes et laissez-les durcir.
    en: As soon as you can touch it, roll into marbles and leave to harden.
