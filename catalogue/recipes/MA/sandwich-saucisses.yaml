title: {fr: Sandwich de saucisses grillées, en: Grilled sausage sandwich}
aliases: [sossit, sandwich saucisse, سندويش الصوصيص]
summary:
  fr: Petites saucisses épicées, oignons grillés et tomate crue dans un demi-pain, aux charrettes enfumées du soir.
  en: Small spiced sausages, grilled onions and raw tomato in half a loaf, from smoky evening carts.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 20
frequency: sometimes
keeps: 0
goes_with: [ma-the-menthe]
same_as: dz-sandwich-merguez
art: {vessel: board, plating: beside, base: loaf, toppings: [sausage, onion, tomato]}
ingredients:
  - 8 merguez
  - 2 onion | en rondelles | in rings
  - 3 tomato
  - 1 tsp cumin
  - 420 g round_bread
  - salt
steps:
  - fr: Tordez les merguez en leur milieu pour en faire de petites saucisses et grillez-les 10 min, jusqu’à ce qu’elles soient cuites à cœur.
    en: Twist the merguez in the middle to make small sausages and griddle for 10 min, until cooked through.
  - fr: Pendant ce temps, faites dorer les oignons dans la graisse rendue, et râpez les tomates avec le cumin et du sel.
    en: Meanwhile, brown the onions in the fat that runs out, and grate the tomatoes with the cumin and salt.
  - fr: Chauffez le pain 1 min sur le gril, remplissez-le de saucisses et d’oignons et mouillez de tomate.
    en: Heat the bread on the griddle for 1 min, fill with the sausages and onions and spoon in the tomato.
