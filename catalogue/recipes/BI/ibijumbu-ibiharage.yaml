title: {fr: Patates douces sur haricots, en: Sweet potatoes on beans}
aliases: [ibijumbu n’ibiharage, ibijumbu]
summary:
  fr: Patates douces posées sur les haricots en fin de cuisson, le repas d’un seul feu au retour des champs.
  en: Sweet potatoes set on the beans as they finish cooking, a one-fire meal on coming home from the fields.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
frequency: everyday
keeps: 3
advance:
  hours: 8
  fr: Faites tremper les haricots rouges, en retirant ceux qui flottent.
  en: Soak the kidney beans, removing any that float.
art: {vessel: pot, plating: pool, sauce: beans brown orange, toppings: [roots cream]}
ingredients:
  - 260 g kidney_beans
  - 1.1 kg sweet_potato
  - 1 onion | haché | chopped
  - 2 tbsp palm_oil
  - salt
steps:
  - fr: Égouttez les haricots, couvrez-les de trois doigts d’eau et faites-les bouillir fort 10 min, puis doucement 45 min.
    en: Drain the beans, cover with three fingers of water and boil hard for 10 min, then simmer for 45 min.
  - fr: Mêlez-y l’oignon, l’huile de palme et du sel, et rangez dessus les patates douces pelées et fendues.
    en: Stir in the onion, palm oil and salt, and arrange the peeled, split sweet potatoes on top.
  - fr: Fermez bien et cuisez 30 min à feu doux, en veillant à ce que le fond reste humide.
    en: Close tightly and cook on low heat for 30 min, making sure that the bottom stays moist.
  - fr: Sortez les patates sur un grand plat et versez les haricots au milieu.
    en: Lift the sweet potatoes onto a big dish and pour the beans into the middle.
