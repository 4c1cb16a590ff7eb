title: {fr: Sfiria, en: Sfiria}
aliases: [sfiriya, سفيرية]
summary:
  fr: Croquettes de pain et de fromage à la fleur d’oranger autour d’un poulet en sauce blanche, un vieux plat d’Alger pour le ramadan.
  en: Bread and cheese croquettes with orange blossom around chicken in white sauce, an old Algiers dish for Ramadan.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
festive: true
frequency: rare
occasions: [iftar]
keeps: 1
art: {vessel: plate, plating: pool, sauce: smooth gold, toppings: [fritter gold, drumstick, chickpeas]}
ingredients:
  - 800 g chicken | découpé | jointed
  - 1 onion | râpé | grated
  - 1 tbsp smen
  - 1 tsp cinnamon
  - 0.5 tin tinned_chickpeas | égouttés | drained
  - 1 baguette | rassise | stale
  - 200 ml milk | tiède | warm
  - 100 g hard_cheese | râpé | grated
  - 2 egg
  - 1 tbsp orange_blossom_water
  - 400 ml vegetable_oil for_frying
  - salt
steps:
  - fr: Passez le poulet 8 min dans le smen avec l’oignon, la moitié de la cannelle et du sel. Mouillez à hauteur, ajoutez les pois chiches et cuisez 40 min, jusqu’à cuisson complète.
    en: Turn the chicken in the smen for 8 min with the onion, half the cinnamon and salt. Barely cover with water, add the chickpeas and simmer for 40 min, until cooked through.
  - fr: Pendant ce temps, ramollissez la baguette émiettée 10 min dans le lait et pressez-la fort.
    en: Meanwhile, soften the crumbled baguette in the milk for 10 min and squeeze it hard.
  - fr: Travaillez-la avec le fromage, les œufs, l’eau de fleur d’oranger et le reste de cannelle. Façonnez des boules de 3 cm.
    en: Work it with the cheese, eggs, orange blossom water and remaining cinnamon. Shape 3 cm balls.
  - fr: Dorez-les 5 min par fournée dans l’huile à 165 °C. Disposez-les autour du poulet et ne les nappez de sauce qu’à table.
    en: Fry them in the oil at 165 °C for 5 min per batch. Set them around the chicken and spoon on the sauce only at the table.
