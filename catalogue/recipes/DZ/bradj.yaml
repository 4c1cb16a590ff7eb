title: {fr: Bradj, en: Bradj}
aliases: [mbardja, lbraj, براج, مبرجة]
summary:
  fr: Losanges de semoule fourrés aux dattes et cuits sur la plaque, avec lesquels l’Est fête le printemps.
  en: Griddled semolina diamonds filled with dates, with which the east celebrates spring.
type: snack
meals: [breakfast]
servings: 8
minutes: 75
frequency: sometimes
keeps: 7
freezes: true
goes_with: [ma-lben]
art: {vessel: basket, plating: pile, toppings: [diamond tan, date]}
ingredients:
  - 450 g coarse_semolina | ou moyenne, de préférence | or preferably medium
  - 140 g butter | fondu | melted
  - 140 ml water
  - 300 g date_paste
  - 0.5 tsp cinnamon
  - 1 pinch cloves | moulus | ground
  - 0.5 tsp salt
steps:
  - fr: Imprégnez la semoule salée de presque tout le beurre, liez avec l’eau sans pétrir et laissez reposer 15 min.
    en: Rub nearly all the butter into the salted semolina, bind with the water without kneading and rest for 15 min.
  - fr: Assouplissez la pâte de dattes avec le reste de beurre, la cannelle et le girofle.
    en: Soften the date paste with the remaining butter, the cinnamon and cloves.
  - fr: Aplatissez la moitié de la pâte de semoule, couvrez-la de la pâte de dattes étalée, puis de l’autre moitié. Égalisez à 1,5 cm et taillez des losanges.
    en: Flatten half the semolina dough, cover with the rolled-out date paste, then the other half. Level to 1.5 cm and cut diamonds.
  - fr: Cuisez-les 6 min par face sur une poêle épaisse à feu assez doux. Laissez-les raffermir avant d’y toucher.
    en: Cook in a heavy pan over fairly low heat for 6 min a side. Let them firm up before handling.
