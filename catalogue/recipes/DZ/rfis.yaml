title: {fr: Rfis aux dattes, en: Date rfis}
aliases: [rfiss, rfis tmar, رفيس]
summary:
  fr: Galette émiettée pétrie avec des dattes et du beurre, mangée le matin avec du lben dans les Aurès et les oasis.
  en: Crumbled flatbread kneaded with dates and butter, eaten in the morning with buttermilk in the Aurès and the oases.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 45
frequency: regional
keeps: 3
art: {vessel: calabash, plating: crown, base: couscous brown, toppings: [butter, date]}
ingredients:
  - 260 g fine_semolina
  - 140 ml water
  - 200 g date_paste
  - 60 g butter
  - 600 ml buttermilk
  - 0.5 tsp salt
steps:
  - fr: Faites une pâte ferme avec la semoule, le sel et l’eau, et aplatissez-la en galettes minces.
    en: Make a firm dough with the semolina, salt and water, and flatten it into thin rounds.
  - fr: Cuisez-les 4 min par face sur une poêle sèche, sans trop les colorer.
    en: Cook them in a dry pan for 4 min a side, without much colour.
  - fr: Broyez-les encore chaudes en miettes fines, puis malaxez-les 5 min sur feu doux avec le beurre et la pâte de dattes.
    en: Crush them to fine crumbs while hot, then work over low heat for 5 min with the butter and date paste.
  - fr: Montez en dôme et servez tiède, avec des bols de lait fermenté.
    en: Mound up and serve warm, with bowls of the buttermilk.
