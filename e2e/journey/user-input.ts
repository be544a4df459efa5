export const templatePlanName = '31 天读箴言';
export const customPlanName = '和小组读保罗书信';

/** The keys are the dates as the calendar labels them. */
export const journalTexts = {
  '1月8日': '第一次用灯下。\n\n「我必不致缺乏」——今天想把这句话带去上班。',
  '1月9日': '整夜劳力没有打着什么，还是要再下一次网 🙏',
  '1月11日': '补记：出差两天没有读，旧事已过，都变成新的了。',
  '1月19日': '  Tom\'s question: "why me?" 100% 是恩典\\不是我配。',
  '1月21日': '两周了。他来是要召罪人，也就是召我。',
};

export const noteTexts = {
  '约翰福音 10:11': '好牧人认识自己的羊。\n和诗篇 23 篇一起读。',
  '约翰福音 3:16': 'ἠγάπησεν：已经付出的爱。把「世人」换成𠮷田弟兄的名字再读一遍。',
};

export const prayer = { title: '妈妈的手术', detail: '下周三上午九点。\n求主赐平安。' };
