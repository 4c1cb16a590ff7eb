title: {fr: Cambuulo, en: Cambuulo}
aliases: [ambulo]
summary:
  fr: Petits haricots et riz arrosés d’huile de sésame et de sucre, le dîner traditionnel de Mogadiscio.
  en: Small beans and rice dressed with sesame oil and sugar, Mogadishu’s traditional supper.
type: main
meals: [dinner]
servings: 4
minutes: 60
frequency: everyday
occasions: [suhoor]
keeps: 1
goes_with: [so-shaah]
art: {vessel: calabash, plating: crown, base: rice tan, toppings: [beans khaki], finish: sugar}
ingredients:
  - 220 g mung_beans | à la place des haricots azuki | in place of adzuki beans
  - 180 g rice
  - 1.3 l water
  - 4 tbsp sesame_oil | non grillé | untoasted
  - 3 tbsp sugar
  - salt
steps:
  - fr: Faites bouillir les haricots mungo dans l’eau, vivement 10 min, puis doucement 20 min.
    en: Boil the mung beans in the water, briskly for 10 min, then gently for 20 min.
  - fr: Ajoutez le riz et du sel, couvrez et cuisez 20 min, jusqu’à ce que tout soit tendre et l’eau absorbée.
    en: Add the rice and salt, cover and cook for 20 min, until all is tender and the water absorbed.
  - fr: Laissez sécher 5 min hors du feu.
    en: Let it dry off the heat for 5 min.
  - fr: Chacun mélange dans son assiette l’huile de sésame et le sucre.
    en: Everyone mixes in the sesame oil and sugar on their own plate.
