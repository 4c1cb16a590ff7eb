title: {fr: Macarona bel sogok, en: Macarona bel sogok}
aliases: [pâtes aux saucisses épicées, مكرونة بالسجق]
summary:
  fr: Pâtes courtes enrobées de tomate et du gras épicé des saucisses de bœuf, un dîner familial de semaine.
  en: Short pasta coated in tomato and the spiced fat of beef sausages, a weeknight family dinner.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: sometimes
keeps: 2
art: {vessel: plate, plating: crown, base: macaroni orange, toppings: [sausage brown, chilli green]}
ingredients:
  - 340 g macaroni
  - 300 g merguez | ou sogok égyptien | or Egyptian sogok
  - 1 onion
  - 1 green_chilli optional
  - 1 tin tinned_tomatoes | concassées | chopped
  - 1 tsp baharat
  - salt
steps:
  - fr: Mettez une marmite d’eau salée sur le feu. Tronçonnez les merguez, hachez l’oignon et le piment.
    en: Put a pot of salted water on the heat. Cut the merguez into short lengths and chop the onion and chilli.
  - fr: Faites rissoler les merguez à sec avec l’oignon 7 min à feu moyen-vif ; elles fournissent leur propre gras.
    en: Brown the merguez with the onion in a dry pan for 7 min over medium-high heat; they supply their own fat.
  - fr: Ajoutez le piment, le baharat et les tomates, et laissez épaissir 12 min à petit feu.
    en: Add the chilli, baharat and tomatoes, and let it thicken for 12 min over low heat.
  - fr: Pendant ce temps, cuisez les macaronis 9 min. Transvasez-les à l’écumoire dans la sauce et tournez-les jusqu’à ce qu’ils soient bien rouges.
    en: Meanwhile, boil the macaroni for 9 min. Lift it into the sauce with a slotted spoon and stir until red all over.
